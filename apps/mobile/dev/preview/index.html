<!doctype html>
<html lang="zh-Hant">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>看房筆記</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
      /* LegendList measures a display: none screen as empty, so inactive screens keep their layout. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #root [aria-hidden='true'][style*='z-index: -1'] {
        visibility: hidden;
      }
      /* As on a phone, a list's content is a flex column that can fill the list. */
      .legend-list-content-container,
      :has(> .legend-list-content-container) {
        display: flex !important;
        flex-direction: column;
      }
      .legend-list-content-container {
        flex-shrink: 0;
      }
      #toast {
        position: fixed;
        z-index: 10000;
        top: 16px;
        left: 50%;
        width: max-content;
        max-width: 80%;
        padding: 10px 18px;
        border-radius: 22px;
        transform: translateX(-50%);
        background: #303936;
        color: white;
        font: 14px/20px system-ui;
        pointer-events: none;
      }
      #toast:empty {
        display: none;
      }
      #phone {
        width: 390px;
        height: min(844px, 96%);
        margin: auto;
        border: 1px solid #8c938f;
        border-radius: 24px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="toast" role="status"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
