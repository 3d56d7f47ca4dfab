import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../../components';
import {useListBranchesQuery} from '../../../features/shopApi';

interface BranchSelectorProps {
  /** Null for all branches. */
  branchId: string | null;
  onChange(branchId: string | null): void;
}

/** Renders nothing in a shop with one branch. */
export function BranchSelector({branchId, onChange}: BranchSelectorProps): ReactNode {
  const {t} = useTranslation();
  const {data: branches = []} = useListBranchesQuery();
  const options = [
    {value: null, label: t('reports.allBranches')},
    ...branches.map(branch => ({value: branch.id, label: branch.name})),
  ];
  return (
    branches.length > 1 && (
      <ChipGroup
        label={t('reports.branch')}
        options={options}
        value={branchId}
        onChange={onChange}
        isScrollable
      />
    )
  );
}
