<!doctype html>
<html lang="${publisher.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <%block name="metadata"/>
  <meta property="og:site_name" content="${publisher.title}">
  <link rel="icon" type="image/png" sizes="128x128" href="${site_url}/icon.png">
  <link rel="alternate" type="${publisher.feed_media_type}" title="${publisher.title}" href="${site_url}/feed">
  <style>
    body { max-width: 42rem; margin: auto; padding: 1rem; font: 18px/1.6 Georgia, serif; }
    a { color: ${publisher.color}; }
    img, iframe { max-width: 100%; height: auto; }
    figure { margin: 1rem 0; }
    .cookie-consent { position: fixed; inset: auto 0 0; padding: 2rem; background: #222; color: #fff; }
  </style>
</head>
<body>
  <div class="cookie-consent" role="dialog" aria-modal="true">
    <h2>We value your privacy</h2>
    <p>We and our 214 partners use cookies to personalise content, measure advertising and analyse our traffic. You can change your choices at any time in the privacy centre.</p>
    <button onclick="this.parentNode.remove()">Accept all cookies</button>
  </div>
  <header class="masthead">
    <a href="${site_url}/">${publisher.title}</a>
    <nav><a href="${site_url}/">Latest</a> <a href="${site_url}/feed">Feed</a> <a href="#newsletter">Newsletter</a></nav>
  </header>
  <main>${next.body() | n}</main>
  <div id="newsletter" class="modal newsletter-signup" role="dialog">
    <h2>Never miss a story</h2>
    <p>Sign up for our newsletter and get the best of ${publisher.title} in your inbox every morning.</p>
    <form><input type="email" aria-label="Email address"> <button>Sign up</button></form>
  </div>
  <footer class="site-footer"><p>${publisher.title} is a fictional publication. All rights reserved.</p></footer>
</body>
</html>
