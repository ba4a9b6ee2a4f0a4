import { useState } from 'preact/hooks';
import { CODE_LENGTH, codeProblem } from '../../src/domain/live/requests.js';
import { Refusal } from '../../src/domain/refusal.js';
import { memory } from '../memory.js';
import { finish } from '../route.js';
import { post } from '../server.js';
import { Notice } from './Notice.js';

const NO_ANSWER = 'No answer came back. Check your connection and try again; nothing counts twice.';

/**
 * A form that ends in the event code. `prepare()` gives what to post to `action`, or null while
 * the form has problems of its own, and `onSent` runs once the server has it.
 */
export const CodeForm = ({ action, label, prepare, onSent, children }) => {
  const [code, setCode] = useState(memory.getState().code);
  const [errors, setErrors] = useState({});
  const [busy, setBusy] = useState(false);

  async function send(submit) {
    submit.preventDefault();
    const body = prepare();
    setErrors({ code: codeProblem(code) });
    if (!body || codeProblem(code)) return;
    setBusy(true);
    try {
      await post(action, { ...body, code, phone: memory.getState().phone });
      memory.setState({ code });
      onSent(body);
      finish();
    } catch (error) {
      setErrors({ [error.field ?? 'form']: error instanceof Refusal ? error.message : NO_ANSWER });
      setBusy(false);
    }
  }

  return (
    <form className="stack" noValidate onSubmit={send}>
      {children}
      <div className="code-field">
        <div>
          <label htmlFor="code">Event code</label>
          <p id="code-hint" className="caption">
            It’s on your table tent and the wall board.
          </p>
        </div>
        <input
          id="code"
          inputMode="numeric"
          autoComplete="off"
          maxLength={CODE_LENGTH}
          aria-describedby="code-hint"
          aria-invalid={Boolean(errors.code)}
          value={code}
          onInput={({ target }) => setCode(target.value)}
        />
      </div>
      {(errors.code || errors.form) && <Notice tone="error" text={errors.code ?? errors.form} />}
      <button className="button solid" disabled={busy}>
        {busy ? 'Sending…' : label}
      </button>
    </form>
  );
};
