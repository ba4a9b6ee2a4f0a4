// Printing in a browser, from a frame of its own so that the document prints and the app doesn't.
import { Asset } from 'expo-asset';

export const PDF_ACTION = {
  label: 'Save as PDF',
  hint: 'In the print window, choose “Save as PDF” as the destination.',
};

export async function fontUri(file) {
  const response = await fetch(Asset.fromModule(file).uri);
  const reader = new FileReader();
  reader.readAsDataURL(new Blob([await response.blob()], { type: 'font/ttf' }));
  await new Promise((resolve) => reader.addEventListener('loadend', resolve));
  return reader.result;
}

// Some browsers go on reading the frame after print() returns, so it stays until the next job.
let frame;

export async function sendToPrinter({ name, toHtml }) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { name: 'printout', srcdoc: toHtml() });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  const paper = await new Promise((resolve) => {
    frame.addEventListener('load', ({ target }) => resolve(target.contentWindow));
    document.body.append(frame);
  });
  await Promise.all([...paper.document.fonts].map((font) => font.load()));

  // A saved PDF is named after the tab, not the frame.
  const { title } = document;
  paper.addEventListener('afterprint', () => Object.assign(document, { title }));
  document.title = name;
  paper.print();
  return true;
}

export const sendAsPdf = (printout) => sendToPrinter(printout);
