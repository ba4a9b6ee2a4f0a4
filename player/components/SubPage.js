import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import { useEffect, useRef } from 'preact/hooks';
import { Icon } from './marks.js';
import { ConnectionNotice } from './Notice.js';

/** A view's heading. It takes the focus, so that each view starts at its top and is announced. */
export const Title = ({ children }) => {
  const heading = useRef(null);
  useEffect(() => {
    scrollTo(0, 0);
    heading.current.focus({ preventScroll: true });
  }, []);
  return (
    <h1 ref={heading} tabIndex={-1}>
      {children}
    </h1>
  );
};

export const SubPage = ({ title, children }) => (
  <main className="page stack">
    <header className="sub-header">
      <a className="icon-button" href="#me" aria-label="Back">
        <Icon icon={ArrowLeft01Icon} />
      </a>
      <Title>{title}</Title>
    </header>
    <ConnectionNotice />
    {children}
  </main>
);
