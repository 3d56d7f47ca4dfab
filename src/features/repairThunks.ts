import {findCurrentCustomer} from '@torit/domain';
import type {CartLimit} from '../cart/cartLimits';
import {createRepairCartLine, findRepairLine} from '../cart/repairLine';
import {createSqliteTenantStore} from '../database/sqliteTenantStore';
import {listHeldCarts} from '../services/cart.service';
import {getClaimedItem, type ClaimSummary} from '../services/rmaClaim.service';
import {switchToCart} from './cartApi';
import {selectCart, setCustomer, setLinesWithinLimits} from './cartSlice';
import type {AppThunk} from './store';

/**
 * Puts the claim's current charge in the active cart, once. A held cart that already has it is
 * resumed. Returns the limit that the cart would exceed, if any.
 */
export function addRepairToCart(summary: ClaimSummary): AppThunk<Promise<CartLimit | null>> {
  return async (dispatch, getState, session) => {
    const {claim, sale} = summary;
    const heldCart = (await listHeldCarts(session)).find(({cart}) =>
      findRepairLine(cart, claim.id),
    );
    if (heldCart) {
      await dispatch(switchToCart(heldCart.cart));
    }
    const store = createSqliteTenantStore(session.database.orm);
    const buyer = sale?.customerId ? await findCurrentCustomer(store, sale.customerId) : null;
    const cart = selectCart(getState());
    const previousLine = findRepairLine(cart, claim.id);
    if (previousLine?.listPriceMinor === claim.chargeMinor) {
      return null;
    }
    const otherLines = cart.lines.filter(line => line !== previousLine);
    const repairLine = createRepairCartLine(claim, getClaimedItem(summary));
    const exceededLimit = dispatch(setLinesWithinLimits([...otherLines, repairLine]));
    if (exceededLimit === null && cart.customer === null) {
      dispatch(setCustomer(buyer));
    }
    return exceededLimit;
  };
}
