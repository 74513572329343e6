import { Screen } from '../../components/common/Screen';

export function AccountScreen() {
  return <Screen />;
}
