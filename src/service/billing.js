/**
 * The interface behind which an app store sells Windrose Plus. The entry point hands one in.
 * A method that fails rejects with a Refusal, whose words the director reads.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{ plan: Plan, price: string }[]>} getPlans In the order to offer them.
 * @property {(plan: Plan) => Promise<StoreEntitlement | null>} purchase Null if the buyer backs out.
 * @property {() => Promise<StoreEntitlement>} restore May ask the buyer to sign in to the store.
 * @property {() => Promise<StoreEntitlement>} getEntitlement Never shows anything.
 *
 * @typedef {'monthly' | 'yearly'} Plan
 *
 * @typedef {object} StoreEntitlement The store's word, which grants nothing by itself.
 * @property {boolean} active
 * @property {Plan | null} plan
 * @property {string | null} expiresAt An ISO instant.
 * @property {string} [receipt] What the server checks with the store.
 */
