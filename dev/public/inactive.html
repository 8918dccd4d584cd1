<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width" />
  <title>Earshot</title>
  <body
    style="
      margin: 40vh 24px 0;
      background: #faf7f2;
      font:
        20px Georgia,
        serif;
      text-align: center;
    "
  >
    The preview is open in another tab. <a href="/" style="color: #a5501c">Use it here</a>
  </body>
</html>
