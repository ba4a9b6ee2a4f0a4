// One browser tab leads: it holds a Web Lock and is the only one that saves. The rest follow it.

const LOCK = 'windrose-writer';
const BOARD_WINDOW = 'windrose-board';
const PATIENCE_MS = 2000;

export const isBoardWindow = () => window.name === BOARD_WINDOW;

/** Returns false when the browser blocks the window. */
export const openBoardWindow = (address) =>
  Boolean(window.open(address, BOARD_WINDOW, 'popup,width=1280,height=720'));

/**
 * Resolves once this tab knows its role. `onLead` runs when it becomes the leader, `onFollow` when it
 * stops being one, and `onSaved` when another tab saves. `readyToYield` finishes pending saves and
 * says whether nothing would be lost by handing over; if not, the asking tab hears `onRefused`.
 */
export async function joinWindows({ onLead, onFollow, onSaved, onRefused, readyToYield }) {
  const channel = new BroadcastChannel('windrose');
  let release = null;
  let waiting = null;
  let stealTimer = null;

  function stopAsking() {
    clearTimeout(stealTimer);
    stealTimer = null;
  }

  async function lead() {
    stopAsking();
    const released = new Promise((resolve) => (release = resolve));
    await onLead();
    // The lock can be taken away again while the records are still being read.
    if (!release) onFollow();
    return { released };
  }

  function request(options, onDecided = () => {}) {
    let held = false;
    const hold = async (lock) => {
      held = Boolean(lock);
      const term = held ? await lead() : queueUp();
      onDecided();
      await term?.released;
    };
    const afterwards = () => {
      if (!held) return;
      release = null;
      onFollow();
      queueUp();
    };
    // The request rejects when the lock is stolen or the wait is called off.
    navigator.locks.request(LOCK, options, hold).then(afterwards, afterwards);
  }

  function queueUp() {
    waiting?.abort();
    waiting = new AbortController();
    request({ signal: waiting.signal });
  }

  function steal() {
    stopAsking();
    waiting?.abort();
    if (!release) request({ steal: true });
  }

  const replies = {
    saved: onSaved,
    wanted: async () => release && channel.postMessage((await readyToYield()) ? 'yours' : 'kept'),
    yours: () => stealTimer && steal(),
    kept() {
      if (stealTimer) onRefused();
      stopAsking();
    },
  };
  channel.onmessage = ({ data }) => replies[data]?.();

  // Plain http has no Web Locks. There every tab saves, and the vault refuses a stale write.
  if (isBoardWindow()) onFollow();
  else if (!navigator.locks) await onLead();
  else await new Promise((decided) => request({ ifAvailable: true }, decided));

  return {
    announceSave: () => channel.postMessage('saved'),
    takeOver() {
      stopAsking();
      channel.postMessage('wanted');
      // A tab that the browser has frozen never answers.
      stealTimer = setTimeout(steal, PATIENCE_MS);
    },
  };
}
