<?xml version="1.0" encoding="UTF-8"?>
<feed xmlns="http://www.w3.org/2005/Atom" xmlns:media="http://search.yahoo.com/mrss/" xml:lang="${publisher.language}">
  <id>${site_url}/</id>
  <title>${publisher.title}</title>
  <subtitle>${publisher.description}</subtitle>
  <link rel="alternate" href="${site_url}/"/>
  <link rel="self" href="${site_url}/feed"/>
  <icon>${site_url}/icon.png</icon>
  <updated>${max(entry.published_at for entry in publisher.articles.values()).isoformat()}</updated>
  % for slug, article in publisher.articles.items():
  <entry>
    <id>${site_url}/stories/${slug}</id>
    <title>${article.title}</title>
    <link rel="alternate" href="${site_url}/stories/${slug}"/>
    <published>${article.published_at.isoformat()}</published>
    <updated>${article.published_at.isoformat()}</updated>
    <author><name>${article.author}</name></author>
    <summary>${article.excerpt}</summary>
    % if article.image:
    <media:thumbnail url="${origin}${article.image.path}"/>
    % endif
  </entry>
  % endfor
</feed>
