/** One page of a document, drawn at its `size` and then scaled. */
export const PageFrame = ({ html, label, size, scale }) => (
  <iframe
    // Changing srcDoc adds a browser history entry, so `key` forces a new iframe instead.
    key={html}
    title={label}
    srcDoc={html}
    scrolling="no"
    style={{
      ...size,
      flex: 'none',
      border: 0,
      transformOrigin: '0 0',
      transform: `scale(${scale})`,
    }}
  />
);
