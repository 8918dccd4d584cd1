<?xml version="1.0" encoding="UTF-8"?>
<opml version="2.0">
  <head><title>Sample subscriptions</title></head>
  <body>
    % for folder, outlines in outlines_by_folder.items():
    <outline text="${folder}">
      % for outline in outlines:
      <outline type="rss" text="${outline.title}" xmlUrl="${outline.feed_url}"\
        % if outline.site_url:
 htmlUrl="${outline.site_url}"\
        % endif
/>
      % endfor
    </outline>
    % endfor
  </body>
</opml>
