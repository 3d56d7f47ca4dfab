import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, ErrorNotice, Row} from '../../../components';
import type {EditorMode, ProductEditor} from '../useProductEditor';

interface SaveProductButtonsProps extends Pick<ProductEditor, 'saveAction'> {
  mode: EditorMode;
  isService?: boolean;
}

export function SaveProductButtons({
  saveAction,
  mode,
  isService = false,
}: SaveProductButtonsProps): ReactNode {
  const {t} = useTranslation();
  const {runAction, isPending, error} = saveAction;
  return (
    <>
      <ErrorNotice error={error} />
      {mode === 'update' || isService ? (
        <Button label={t('common.save')} isBusy={isPending} onPress={() => runAction('back')} />
      ) : (
        <Row gap="sm" style={styles.row}>
          <Button
            variant="secondary"
            icon="checkmark"
            label={t('common.save')}
            isDisabled={isPending}
            onPress={() => runAction('back')}
          />
          <Button
            isFlexible
            label={t('inventory.form.saveAndReceive')}
            isBusy={isPending}
            onPress={() => runAction('receiveStock')}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'stretch'},
});
