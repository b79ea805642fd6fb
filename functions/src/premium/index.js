export { preparePurchase } from './preparePurchase.js';
export { receiveAppStoreNotification, receivePlayNotification } from './storeNotifications.js';
export { verifyPurchase } from './verifyPurchase.js';
