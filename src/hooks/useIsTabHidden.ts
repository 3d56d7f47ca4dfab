import {useNavigationState, useRoute} from '@react-navigation/native';

/**
 * Returns true inside a tab while another tab is selected. Tabs stay mounted, so their queries pass
 * this as `skip`: each keeps its `data`, ignores commits, and runs again when its tab is selected.
 */
export function useIsTabHidden(): boolean {
  const {key} = useRoute();
  return useNavigationState(state => state.type === 'tab' && state.routes[state.index].key !== key);
}
