// Black on white with no fills, so that every page suits a home printer. Colour is only ornament.
import { LEADING } from './fit.js';
import { CELL_PADDING } from './grid.js';
import { html, mm } from './html.js';
import { GUTTER } from './pages.js';
import { FOOTER, MARGIN } from './sheet.js';

const fontFace = ({ family, weight, uri }) =>
  html`<style>
    @font-face {
      font-family: ${family};
      font-weight: ${weight};
      src: url(${uri});
    }
  </style>`;

// A page is a hair shorter than the paper: rounded up, it would spill onto a blank sheet.
export const sharedStyles = ({ size, em }, fonts) =>
  html`${fonts.map(fontFace)}
    <style>
      @page {
        size: ${mm(size.width)} ${mm(size.height)};
        margin: 0;
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      html {
        font-size: ${mm(em)};
        -webkit-text-size-adjust: none;
      }
      body {
        font-family: Figtree, Helvetica, Arial, sans-serif;
        line-height: ${LEADING};
        color: #111;
        background: #fff;
        overflow-wrap: anywhere;
      }
      .page {
        position: relative;
        width: ${mm(size.width)};
        height: ${mm(size.height - 0.6)};
        padding: ${mm(MARGIN)};
        overflow: hidden;
        break-inside: avoid;
      }
      .page + .page {
        break-before: page;
      }
      header,
      footer {
        display: flex;
        justify-content: space-between;
        align-items: flex-start;
      }
      footer {
        position: absolute;
        inset: auto ${mm(MARGIN)} ${mm(MARGIN - FOOTER / 2)};
        font-size: 2.8mm;
        color: #444;
      }
      .title {
        font-size: 1.65rem;
        font-weight: 800;
      }
      .stamp {
        padding: 0.6rem 0.9rem;
        border: 0.6mm dashed;
        border-radius: 3.5mm;
        font-size: 1.4rem;
        white-space: nowrap;
      }
      table {
        border-collapse: collapse;
        table-layout: fixed;
        width: 0;
      }
      th,
      td {
        padding: 0 ${mm(CELL_PADDING)};
        text-align: left;
      }
      .list {
        display: flex;
        align-items: flex-start;
        gap: ${mm(GUTTER)};
      }
      .list th {
        border-bottom: 0.55mm solid;
      }
      .list td {
        border-bottom: 0.2mm solid #999;
      }
      .pieces {
        display: flex;
        flex-wrap: wrap;
      }
      .pieces article {
        position: relative;
      }
      .pieces th,
      .pieces td {
        border: 0.25mm solid #111;
      }
      .pieces .boxed,
      .pieces .boxed td {
        border-width: 0.6mm;
      }
      .cut {
        position: absolute;
        inset: 0;
        border: 0 dashed #666;
      }
      .beside {
        border-right-width: 0.3mm;
      }
      .below {
        border-bottom-width: 0.3mm;
      }
      .tick {
        display: block;
        width: 5.5mm;
        height: 5.5mm;
        margin: auto;
        border: 0.35mm solid;
        border-radius: 1.2mm;
      }
      .line {
        display: inline-block;
        width: 2.2em;
        border-bottom: 0.3mm solid;
      }
      .named .line {
        width: 11em;
      }
      .tile {
        display: inline-block;
        width: 1.75em;
        border: solid;
        border-width: 0.07em 0.07em 0.26em;
        border-radius: 0.4em;
        line-height: 1.9;
        text-align: center;
      }
      .notes {
        margin-top: 2.5mm;
      }
      .nothing {
        padding: 5rem 2rem;
        border-top: 0.55mm solid;
        font-size: 1.2rem;
        text-align: center;
      }
      .stack {
        display: flex;
        flex-direction: column;
        align-items: center;
        justify-content: center;
        text-align: center;
      }
      .spaced {
        font-weight: 600;
        letter-spacing: 0.24em;
        margin-right: -0.24em;
        text-transform: uppercase;
      }
      .centre {
        text-align: center;
      }
      .right {
        text-align: right;
        font-variant-numeric: tabular-nums;
      }
      .light {
        font-weight: 400;
      }
      .strong {
        font-weight: 600;
      }
      b,
      .heavy,
      th p {
        font-weight: 800;
      }
      .quiet {
        color: #444;
      }
      .struck {
        text-decoration: line-through;
      }
    </style>`;
