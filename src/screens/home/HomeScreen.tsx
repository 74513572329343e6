import { Screen } from '../../components/common/Screen';
import { StockedNearYou } from '../../components/map/StockedNearYou';
import { UnsentItemsNotice } from '../../components/outbox/UnsentItemsNotice';
import { NewStockingsNotice } from '../../components/savedWaters/NewStockingsNotice';
import { PendingOrderNotice } from '../../components/store/PendingOrderNotice';
import { TagTurkeyButton } from '../../components/tagging/TagTurkeyButton';
import { RenewalsDueNotice } from '../../components/vehicles/RenewalsDueNotice';
import { ActiveLicenses } from '../../components/wallet/ActiveLicenses';

export function HomeScreen() {
  return (
    <Screen>
      <UnsentItemsNotice />
      <PendingOrderNotice />
      <TagTurkeyButton />
      <NewStockingsNotice />
      <StockedNearYou />
      <ActiveLicenses />
      <RenewalsDueNotice />
    </Screen>
  );
}
