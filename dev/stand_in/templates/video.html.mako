<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>${video.title}</title>
  <meta name="description" content="${video.description}">
  <meta property="og:type" content="video.other">
</head>
<body><video controls width="100%" poster="${video.thumbnail_path}"></video></body>
</html>
