import { LawBrowser } from '../../components/laws/LawBrowser';
import type { RootScreenProps } from '../../navigation/ScreenRegistry';

export function ActivityLawsScreen({ route }: RootScreenProps<'ActivityLaws'>) {
  return <LawBrowser initialFilters={route.params} />;
}
