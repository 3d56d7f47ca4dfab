import type {PropsWithChildren, ReactNode} from 'react';
import {Button, Screen, type ButtonAction} from '../../../components';
import {ScanSearchBar} from '../../../components/stock/ScanSearchBar';

export interface ServiceListProps {
  /** Replaces the title for a staff member who can open both sections. */
  sectionSwitch?: ReactNode;
}

interface ServiceListFrameProps extends ServiceListProps, PropsWithChildren {
  title: string;
  searchPlaceholder: string;
  searchText: string;
  onSearchTextChange(text: string): void;
  filters?: ReactNode;
  createAction: ButtonAction;
}

/** The layout of both lists. A search hides the footer, to leave room above the keyboard. */
export function ServiceListFrame({
  sectionSwitch,
  title,
  searchPlaceholder,
  searchText,
  onSearchTextChange,
  filters,
  createAction,
  children,
}: ServiceListFrameProps): ReactNode {
  return (
    <Screen
      isScrollable={false}
      title={sectionSwitch ? undefined : title}
      toolbar={
        <>
          {sectionSwitch}
          <ScanSearchBar
            placeholder={searchPlaceholder}
            value={searchText}
            onChangeText={onSearchTextChange}
          />
          {filters}
        </>
      }
      footer={searchText === '' && <Button icon="add" {...createAction} />}>
      {children}
    </Screen>
  );
}
