import { Screen } from '../../components/common/Screen';
import { AgencyFooter } from '../../components/home/AgencyFooter';
import { HomeHero } from '../../components/home/HomeHero';
import { HomeShortcuts } from '../../components/home/HomeShortcuts';
import { HubTiles } from '../../components/home/HubTiles';
import { StockedNearYou } from '../../components/map/StockedNearYou';
import { UnsentItemsNotice } from '../../components/outbox/UnsentItemsNotice';
import { NewStockingsNotice } from '../../components/savedWaters/NewStockingsNotice';
import { PendingOrderNotice } from '../../components/store/PendingOrderNotice';
import { TagTurkeyButton } from '../../components/tagging/TagTurkeyButton';
import { RenewalsDueNotice } from '../../components/vehicles/RenewalsDueNotice';
import { ActiveLicenses } from '../../components/wallet/ActiveLicenses';
import { useServices } from '../../hooks/useServices';

export function HomeScreen() {
  const { triggerSync } = useServices();
  return (
    <Screen banner={<HomeHero />} onRefresh={triggerSync}>
      <HomeShortcuts />
      <TagTurkeyButton />
      <UnsentItemsNotice />
      <PendingOrderNotice />
      <NewStockingsNotice />
      <StockedNearYou />
      <HubTiles />
      <ActiveLicenses />
      <RenewalsDueNotice />
      <AgencyFooter />
    </Screen>
  );
}
