import * as messages from '../../domain/board/messages.js';
import { changeEvent } from '../changeEvent';

export const postMessage = (eventId, text) =>
  changeEvent(eventId, {
    name: 'postMessage',
    label: 'Message posted',
    undoable: false,
    apply: (event) => messages.postMessage(event, text),
  });

export const clearMessage = (eventId) =>
  changeEvent(eventId, {
    name: 'clearMessage',
    label: 'Message cleared',
    undoable: false,
    apply: (event) => ({ ...event, message: null }),
  });

/** `fields` are among `pinnedView`, `hideStandings` and `showWinners`. */
export const changeBoard = (eventId, fields) =>
  changeEvent(eventId, {
    name: 'changeBoard',
    undoable: false,
    apply(event) {
      const board = { ...event.board, ...fields };
      return {
        ...event,
        board: { ...board, showWinners: board.showWinners && event.state === 'finished' },
      };
    },
  });
