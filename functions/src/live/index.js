import { onRequest } from 'firebase-functions/https';
import { projectID } from 'firebase-functions/params';
import { object, ValidationError } from 'yup';
import { Refusal } from '../../../src/domain/refusal.js';
import { documentId } from '../guards.js';
import { getLinkRef } from './links.js';
import { sendAsset, sendPage } from './pageFiles.js';
import { PLAYER_ACTIONS } from './players.js';

// At 80 concurrent requests per instance this serves 1,000 players and caps the cost of a flood.
const MAX_INSTANCES = 10;

async function handlePlayerAction({ shape, run }, linkId, request, response) {
  try {
    const link = getLinkRef(documentId.validateSync(linkId));
    const input = object(shape).required().validateSync(request.body, { strict: true });
    await run({ link, input, address: request.ip });
    response.json({});
  } catch (error) {
    if (error instanceof Refusal) {
      response.status(error.status ?? 409).json({ refusal: error.message, field: error.field });
    } else if (ValidationError.isError(error)) {
      response
        .status(400)
        .json({ refusal: 'That couldn’t be read. Reload the page and try again.' });
    } else throw error;
  }
}

/**
 * HTTP function for players. Routes: GET `/<linkId>`, `/assets/<name>` and `/time`, and POST
 * `/<linkId>/<action>`. `firestoreSettings` is passed to the page's Firestore client.
 */
export const createLiveFunction = ({ firestoreSettings = {} }) =>
  onRequest({ invoker: 'public', maxInstances: MAX_INSTANCES }, async (request, response) => {
    const [, first, second] = request.path.split('/');
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });

    if (request.method === 'POST' && PLAYER_ACTIONS.has(second)) {
      await handlePlayerAction(PLAYER_ACTIONS.get(second), first, request, response);
    } else if (!['GET', 'HEAD'].includes(request.method)) response.sendStatus(405);
    else if (first === 'assets') sendAsset(request, response, second);
    else if (second !== undefined) response.sendStatus(404);
    else if (first === 'time') {
      response.set('Access-Control-Allow-Origin', '*').json({ now: Date.now() });
    } else sendPage(response, { projectId: projectID.value(), firestoreSettings });
  });
