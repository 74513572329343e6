import { Screen } from '../../components/common/Screen';

export function LawsScreen() {
  return <Screen />;
}
