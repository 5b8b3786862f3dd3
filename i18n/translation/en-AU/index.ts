import actions from './actions.json';
import auth from './auth.json';
import briefing from './briefing.json';
import capabilities from './capabilities.json';
import centres from './centres.json';
import chat from './chat.json';
import common from './common.json';
import errors from './errors.json';
import families from './families.json';
import help from './help.json';
import myDay from './myDay.json';
import navigation from './navigation.json';
import ratios from './ratios.json';
import roll from './roll.json';
import room from './room.json';
import sends from './sends.json';
import settings from './settings.json';
import sharedDevice from './sharedDevice.json';
import summary from './summary.json';
import team from './team.json';
import tour from './tour.json';
import voice from './voice.json';

export const translation = {
  actions,
  auth,
  briefing,
  capabilities,
  centres,
  chat,
  common,
  errors,
  families,
  help,
  myDay,
  navigation,
  ratios,
  roll,
  room,
  sends,
  settings,
  sharedDevice,
  summary,
  team,
  tour,
  voice,
};
