<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Atoll preview</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 24px;
        margin: 16px;
        font:
          14px system-ui,
          sans-serif;
      }
      iframe {
        width: min(390px, 100%);
        height: min(844px, 100vh - 36px);
        border: 1px solid GrayText;
        border-radius: 24px;
      }
      aside {
        display: flex;
        flex-direction: column;
        gap: 12px;
        width: 220px;
      }
    </style>
  </head>
  <body>
    <iframe title="Atoll"></iframe>
    <aside>
      <strong>Atoll preview</strong>
      <label
        >Scenario
        <select id="scenario">
          <option value="preview/everyModel">Sample models</option>
          <option value="common/freshInstall">Fresh install</option>
          <option value="models/firstRun">First run</option>
          <option value="preview/yearsOfData">Years of data</option>
          <option value="create/gallery">Create and Gallery</option>
          <option value="agent/premium">Agent with Premium</option>
          <option value="mediaSearch/ready">Media Search</option>
          <option value="chat/history">Chat history</option>
          <option value="speech/history">Speech</option>
        </select>
      </label>
      <label><input type="checkbox" id="offline" /> Airplane mode</label>
      <label><input type="checkbox" id="metered" /> Mobile data</label>
      <label><input type="checkbox" id="premium" /> Premium purchased</label>
      <label><input type="checkbox" id="deny" /> Deny permissions</label>
      <label><input type="checkbox" id="large-text" /> Large text</label>
      <button id="restart">Kill and restart the app</button>
      <p id="sample-label" hidden>
        Sample responses: a fake engine answered. Import a real model file for real results.
      </p>
    </aside>
    <script type="module" src="./controls.ts"></script>
  </body>
</html>
