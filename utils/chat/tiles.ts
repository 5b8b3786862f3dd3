import i18n from '@/i18n';
import type { Appearance } from '@/utils/actions/types';
import type { Schema } from '@/utils/api/types';
import { formatNameList } from '@/utils/format';

type RatioReport = Schema<'RatioReport'>;

interface Tile extends Appearance {
  title: string;
  detail: string;
}

function describeBreach({ centre, service, rooms }: RatioReport): Pick<Tile, 'title' | 'detail'> {
  const shortRooms = rooms.filter(({ ratio }) => ratio.status === 'breach');
  if (shortRooms.length > 1) {
    return {
      title: i18n.t('chat.tiles.shortRooms', { count: shortRooms.length }),
      detail: formatNameList(shortRooms.map(({ room }) => room.name)),
    };
  }
  const shortRoom = shortRooms.at(0);
  return {
    title: i18n.t('ratios.short', { count: (shortRoom?.ratio ?? service).missingCount }),
    detail: i18n.t('chat.tiles.ratioOf', { name: (shortRoom?.room ?? centre).name }),
  };
}

export function describeRatioTile(report: RatioReport): Tile {
  const { status } = report.service;
  const detail = i18n.t('chat.tiles.ratios');
  if (report.hasBreach) return { icon: 'alert', tone: 'danger', ...describeBreach(report) };
  if (status === 'missingRule') {
    return { icon: 'alert', tone: 'danger', title: i18n.t('chat.tiles.missingRule'), detail };
  }
  if (status === 'noChildren') {
    const title = i18n.t('chat.tiles.noChildren');
    return { icon: 'chart-box-outline', tone: 'neutral', title, detail };
  }
  return {
    icon: 'check-circle-outline',
    tone: 'primary',
    title: i18n.t('chat.tiles.withinRatio'),
    detail: i18n.t('chat.tiles.allRooms'),
  };
}

export function describeResponsiblePersonTile({ responsiblePerson, notes }: RatioReport): Tile {
  const isRequired = notes.some((note) => note.code === 'no_responsible_person');
  const vacantTone = isRequired ? 'danger' : 'neutral';
  return {
    icon: 'shield-account-outline',
    tone: responsiblePerson ? 'primary' : vacantTone,
    title: responsiblePerson?.name ?? i18n.t('chat.tiles.nobody'),
    detail: i18n.t('ratios.responsiblePerson.title'),
  };
}
