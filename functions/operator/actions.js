// Everything that an operator can ask of the server.
import { object } from 'yup';
import { editStock } from '../catalogue/editStock.js';
import { saveCategories } from '../catalogue/saveCategories.js';
import { saveProduct } from '../catalogue/saveProduct.js';
import * as domain from '../domain/index.js';
import { feedbackActions } from '../feedback/operatorActions.js';
import {
  endPromotion,
  saveCardDiscount,
  saveCoupon,
  saveInstalmentOffer,
} from '../promotions/editPromotions.js';
import { copyDay } from '../schedule/addSlots.js';
import { removeSlot, saveSlot } from '../schedule/editSlot.js';
import { importSchedule, previewScheduleImport } from '../schedule/importSchedule.js';
import { getSlotSales } from '../schedule/slotSales.js';
import { moveOrders } from './moveOrders.js';
import { cancelOrderAsOperator, correctShipment } from './orderActions.js';

/**
 * Each action is `{ schema, handle(context, caller, input) }`. The result's `activity` field is the
 * log entry (see recordActivity); null means that nothing changed.
 */
export const operatorActions = {
  saveSlot: { schema: domain.slotEditSchema, handle: saveSlot },
  removeSlot: { schema: domain.slotRemovalSchema, handle: removeSlot },
  copyDay: { schema: domain.dayCopySchema, handle: copyDay },
  previewScheduleImport: { schema: domain.scheduleImportSchema, handle: previewScheduleImport },
  importSchedule: { schema: domain.scheduleImportSchema, handle: importSchedule },
  getSlotSales: { schema: domain.slotSalesRequestSchema, handle: getSlotSales },

  saveProduct: { schema: domain.productEditSchema, handle: saveProduct },
  changeStock: { schema: domain.stockAdjustmentSchema, handle: editStock },
  saveCategories: { schema: domain.categoriesEditSchema, handle: saveCategories },

  saveCoupon: { schema: domain.couponEditSchema, handle: saveCoupon },
  saveCardDiscount: { schema: domain.cardDiscountEditSchema, handle: saveCardDiscount },
  saveInstalmentOffer: { schema: domain.instalmentOfferEditSchema, handle: saveInstalmentOffer },
  endPromotion: { schema: domain.promotionEndSchema, handle: endPromotion },

  moveOrders: { schema: domain.orderMoveSchema, handle: moveOrders },
  correctShipment: { schema: domain.shipmentCorrectionSchema, handle: correctShipment },
  cancelOrder: { schema: object({ orderId: domain.idField }), handle: cancelOrderAsOperator },

  ...feedbackActions,
};
