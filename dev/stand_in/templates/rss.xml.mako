<?xml version="1.0" encoding="UTF-8"?>
<%! from email.utils import format_datetime %>\
<rss version="2.0" xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:media="http://search.yahoo.com/mrss/">
  <channel>
    <title>${publisher.title}</title>
    <link>${site_url}/</link>
    <description>${publisher.description}</description>
    <language>${publisher.language}</language>
    <image>
      <url>${site_url}/icon.png</url>
      <title>${publisher.title}</title>
      <link>${site_url}/</link>
    </image>
    % for slug, article in publisher.articles.items():
    <item>
      <title>${article.title}</title>
      <link>${site_url}/stories/${slug}</link>
      <guid>${site_url}/stories/${slug}</guid>
      <pubDate>${format_datetime(article.published_at)}</pubDate>
      <dc:creator>${article.author}</dc:creator>
      <description>${article.excerpt}</description>
      % if article.image:
      <media:thumbnail url="${origin}${article.image.path}"/>
      % endif
    </item>
    % endfor
  </channel>
</rss>
