<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sitehand</title>
    <link rel="icon" href="./logo.svg" />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="launcher"></div>
    <div id="status-bar" aria-hidden="true">
      <span></span>
      <svg
        width="54"
        height="14"
        viewBox="0 0 54 14"
        fill="none"
        stroke="#fff"
        stroke-linecap="round"
      >
        <path d="M2 12v-2M7 12V8M12 12V5M17 12V2" stroke-width="3" />
        <rect x="27" y="1.500" width="23" height="11" rx="3.500" />
        <path d="M52.500 5.500v3" />
        <rect x="29.500" y="4" width="15" height="6" rx="1.500" fill="#fff" />
      </svg>
    </div>
    <div id="home-bar"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
