import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatQuantity} from '../../../cart/quantityText';
import {Notice} from '../../../components';
import {SPACING} from '../../../theme';
import type {Feedback, SellActions} from '../useSellScreen';
import {RefusalNotice} from './RefusalNotice';
import {UndoBar} from './UndoBar';

interface FeedbackNoticeProps {
  feedback: Feedback;
  actions: SellActions;
}

/** Says what the latest tap or scan added, or why it added nothing. */
export function FeedbackNotice({feedback, actions}: FeedbackNoticeProps): ReactNode {
  const {t} = useTranslation();
  if (feedback.type === 'refused') {
    return (
      <View style={styles.refusal}>
        <RefusalNotice
          refusal={feedback}
          onReceiveAndSell={serial => actions.openSheet({type: 'receiveAndSell', serial})}
          onTransferAndSell={actions.transferAndSell}
          onNavigate={actions.closeScanner}
        />
      </View>
    );
  }
  return (
    <>
      <UndoBar change={feedback} onEdit={line => actions.openSheet({type: 'editLine', line})} />
      {feedback.isCapped && (
        <Notice
          tone="warning"
          message={t('sell.stockCap.capped', {stock: formatQuantity(t, feedback.lines)})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  refusal: {paddingTop: SPACING.xs},
});
