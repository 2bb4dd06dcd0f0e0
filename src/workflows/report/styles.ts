import { html } from './markup';

/** Black on white, with no backgrounds, which printers drop. Page one fits both A4 and Letter. */
export const REPORT_STYLES = html`<style>
  @page {
    margin: 36pt;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 10px sans-serif;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    font:
      12px/15px 'Helvetica Neue',
      Helvetica,
      Roboto,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    color: #000;
    -webkit-text-size-adjust: none;
  }
  header {
    padding-bottom: 5px;
    border-bottom: 2px solid #000;
  }
  footer {
    margin-top: 8px;
  }
  h1 {
    font-size: 20px;
    line-height: 26px;
  }
  h2 {
    margin: 12px 0 3px;
    font-size: 13px;
    break-after: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 1px 0 1px 10px;
    border-bottom: 1px solid #ccc;
    text-align: left;
    vertical-align: top;
  }
  th {
    border-color: #000;
    font-size: 11px;
    vertical-align: bottom;
  }
  th:first-child,
  td:first-child {
    padding-left: 0;
  }
  svg {
    display: block;
    width: 100%;
    overflow: visible;
  }
  .label {
    white-space: nowrap;
  }
  .text {
    white-space: pre-line;
    overflow-wrap: anywhere;
  }
  .number {
    text-align: right;
  }
  .note {
    margin: 2px 0;
    font-size: 10.5px;
    color: #333;
  }
  .pair {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 12px;
    white-space: nowrap;
  }
  .pair > :first-child {
    overflow: hidden;
    text-overflow: ellipsis;
  }
  section > .pair {
    padding: 1px 0;
    border-bottom: 1px solid #ccc;
  }
  .columns {
    display: flex;
    gap: 24px;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .details {
    break-before: page;
  }
  /* The document loads off screen before it prints; laying out its long tables there is wasted. */
  @media screen {
    .details {
      content-visibility: auto;
    }
  }
</style>`;
