const UNKNOWN_ID = '7d444840-9dc0-41d1-b245-5ffdce74fad2';

export const OWNER_ROUTES = [
  'GET /devices',
  'PATCH /devices/99',
  'POST /sync/recovery/end',
  'POST /staff',
  `PATCH /staff/${UNKNOWN_ID}`,
  'GET /credentials',
  'PUT /credentials/card',
  'DELETE /credentials/card',
  'PUT /reconciliation/statement-parts/0',
  'POST /reconciliation/statements',
  'GET /reconciliation/statements',
  `GET /reconciliation/statements/${UNKNOWN_ID}`,
  `DELETE /reconciliation/statements/${UNKNOWN_ID}`,
  'POST /export',
  'DELETE /account',
];

export const BUYER_ROUTES = [
  'POST /seller-otp/request',
  'POST /seller-otp/verify',
  `GET /trade-ins/${UNKNOWN_ID}/identity`,
];

/** The routes that need a session. `POST /auth/sign-out` is last, because it ends the session. */
export const SESSION_ROUTES = [
  ...OWNER_ROUTES,
  ...BUYER_ROUTES,
  'POST /sync/outbox',
  'GET /sync/changes',
  `PUT /photos/${UNKNOWN_ID}`,
  `GET /photos/${UNKNOWN_ID}`,
  'POST /auth/sign-out',
];
