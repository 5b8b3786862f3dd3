import { PinSetup } from '@/components';
import { useAppSelector } from '@/redux/hooks';
import { selectActiveSession } from '@/redux/sessionSlice';

export default function ChoosePinScreen() {
  const session = useAppSelector(selectActiveSession);

  return session && <PinSetup user={session.user} />;
}
