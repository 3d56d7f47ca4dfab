import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Notice} from '../../../components';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {ClaimCandidate} from '../../../services/claimIntake.service';
import {SPACING} from '../../../theme';
import {UnitBadges} from '../../../components/stock/UnitBadges';
import {UnitRow} from '../../../components/stock/UnitRow';
import {CoverageNotice} from './CoverageNotice';
import {SaleRows} from './SaleRows';

/** Says whether the unit can have a claim, and who pays for the repair. */
function EligibilityNotice({unit, openClaimId}: ClaimCandidate): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();

  if (unit.status === 'rma' && openClaimId !== null) {
    return (
      <Notice
        tone="error"
        message={t('warranty.intake.ineligible.rma')}
        action={{
          label: t('warranty.intake.viewClaim'),
          onPress: () => navigation.replace('ClaimDetail', {claimId: openClaimId}),
        }}
      />
    );
  }
  if (unit.status !== 'sold') {
    return <Notice tone="error" message={t(`warranty.intake.ineligible.${unit.status}`)} />;
  }
  return <CoverageNotice warrantyUntil={unit.warrantyUntil} />;
}

interface ClaimCandidatesProps {
  candidates: ClaimCandidate[];
  onSelect(serial: string): void;
}

/** Shows the one unit that the entered serial identifies, or the several to choose from. */
export function ClaimCandidates({candidates, onSelect}: ClaimCandidatesProps): ReactNode {
  const {t} = useTranslation();
  if (candidates.length === 0) {
    return <Notice tone="warning" message={t('warranty.intake.unknownSerial')} />;
  }
  if (candidates.length > 1) {
    return candidates.map(({unit, product}) => (
      <Card key={unit.id} isList>
        <UnitRow unit={unit} product={product} onPress={() => onSelect(unit.serial)}>
          <UnitBadges unit={unit} />
        </UnitRow>
      </Card>
    ));
  }
  const [candidate] = candidates;
  return (
    <>
      <EligibilityNotice {...candidate} />
      <Card isList>
        <UnitRow unit={candidate.unit} product={candidate.product} />
        {candidate.sale && (
          <View style={styles.saleRows}>
            <SaleRows sale={candidate.sale} warrantySource={candidate.unit} />
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  saleRows: {paddingTop: SPACING.xs, paddingBottom: SPACING.md},
});
