<%inherit file="layout.html.mako"/>
<%block name="metadata">
  <title>${publisher.title}</title>
  <meta name="description" content="${publisher.description}">
</%block>
<h1>${publisher.title}</h1>
<ul>
  % for slug, article in publisher.articles.items():
  <li><a href="stories/${slug}">${article.title}</a></li>
  % endfor
</ul>
