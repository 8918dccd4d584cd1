<%inherit file="layout.html.mako"/>
<%block name="metadata">
  <title>${article.title} | ${publisher.title}</title>
  <meta name="author" content="${article.author}">
  <meta name="description" content="${article.excerpt}">
  <meta property="og:type" content="article">
  <meta property="og:title" content="${article.title}">
  <meta property="article:published_time" content="${article.published_at.isoformat()}">
  % if article.image:
  <meta property="og:image" content="${origin}${article.image.path}">
  % endif
  % if article.access == "paywall":
  <script type="application/ld+json">{"@type": "NewsArticle", "isAccessibleForFree": false}</script>
  % endif
</%block>
<div class="ad-slot advertisement">Advertisement: Switch to Brightline broadband and save.</div>
<article>
  <header>
    <h1>${article.title}</h1>
    <p class="byline">${article.author} · <time datetime="${article.published_at.isoformat()}">${article.published_at.date()}</time></p>
  </header>
  <div class="share-bar"><a href="mailto:?subject=${article.title | u}">Share by email</a> <a href="#comments">Comment</a></div>
  <div class="article-body">
    % if article.image:
    <figure>
      <img src="${article.image.path}" width="1200" height="675" alt="${article.image.caption}">
      <figcaption>${article.image.caption}</figcaption>
    </figure>
    % endif
${article.pages[page - 1] | n}
    % if article.access == "paywall":
    <div class="paywall"><p>Subscribe to continue reading.</p></div>
    % endif
    % if page < len(article.pages):
    <nav class="pagination"><a rel="next" href="?page=${page + 1}">Next page</a></nav>
    % endif
    <div class="ad-slot advertisement">Advertisement: The Halden mattress, now with a 100-night trial.</div>
    % if article.related_slugs:
    <aside class="related-stories">
      <h2>Related stories</h2>
      <ul>
        % for slug in article.related_slugs:
        <li><a href="${site_url}/stories/${slug}">${publisher.articles[slug].title}</a></li>
        % endfor
      </ul>
    </aside>
    % endif
  </div>
</article>
<section id="comments" class="comments">
  <h2>2 comments</h2>
  <div class="comment"><b>marram_grass</b><p>I have been reading this paper for twenty years, and this is the sort of piece that keeps me subscribing. More of this, please.</p></div>
  <div class="comment"><b>Old Signalman</b><p>All very well, but nobody has explained who is going to pay for it in five years' time.</p></div>
</section>
