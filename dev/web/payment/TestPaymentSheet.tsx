import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { formatMoney } from '../../../domain/format/formatNumber';
import { formatOrderNumber } from '../../../domain/store/order';
import { Button } from '../../../src/components/common/Button';
import { Column } from '../../../src/components/common/Column';
import { Notice } from '../../../src/components/common/Notice';
import { Sheet } from '../../../src/components/common/Sheet';
import { Text } from '../../../src/components/common/Text';
import { i18n } from '../../../src/i18n';
import { testCards, type TestCard } from '../../cashier/testCards';
import { browserHttp } from '../device/browserNetwork';
import { usePaymentRequest, type PaymentRequest } from './payWithTestSheet';
import { TestCardOption } from './TestCardOption';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function PaymentForm({ order, finish }: PaymentRequest) {
  const [card, setCard] = useState<TestCard>(testCards[0]);
  const [chargeStatus, setChargeStatus] = useState<'idle' | 'charging' | 'unreachable'>('idle');

  async function chargeCard(): Promise<void> {
    setChargeStatus('charging');
    try {
      const { search } = new URL(order.paymentUrl);
      await browserHttp.post(`/charge${search}&card=${card.id}`, {}, { baseURL: '/cashier' });
      finish(card.result);
    } catch {
      setChargeStatus('unreachable');
    }
  }

  return (
    <Sheet
      isVisible
      title="Test payment"
      onClose={() => chargeStatus !== 'charging' && finish('cancelled')}
      footer={
        <Button label="Confirm payment" isBusy={chargeStatus === 'charging'} onPress={chargeCard} />
      }
    >
      <Column gap={0}>
        <Text variant="hero" isCentered>
          {formatMoney(order.total)}
        </Text>
        <Text variant="caption" isCentered>
          Order {formatOrderNumber(order.id)} · no money moves
        </Text>
      </Column>
      {chargeStatus === 'unreachable' && (
        <Notice tone="negative" message="The test cashier could not be reached. Try again." />
      )}
      <Column gap={8} role="radiogroup" aria-label="Test card">
        {testCards.map(option => (
          <TestCardOption
            key={option.id}
            card={option}
            isSelected={option === card}
            onPress={() => setCard(option)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

/** Stands in for the agency's payment page. It renders beside `App`, so it has its own providers. */
export function TestPaymentSheet() {
  const { request } = usePaymentRequest();
  if (!request) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <PaymentForm {...request} />
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}
