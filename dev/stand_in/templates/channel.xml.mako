<?xml version="1.0" encoding="UTF-8"?>
<feed xmlns:yt="http://www.youtube.com/xml/schemas/2015" xmlns:media="http://search.yahoo.com/mrss/" xmlns="http://www.w3.org/2005/Atom">
  <link rel="self" href="${origin}/channels/${slug}/feed"/>
  <id>yt:channel:${channel.id}</id>
  <yt:channelId>${channel.id}</yt:channelId>
  <title>${channel.title}</title>
  <author><name>${channel.title}</name></author>
  % for video_id, video in channel.videos.items():
<% video_url = f"{origin}/channels/{slug}/videos/{video_id}" %>\
  <entry>
    <id>yt:video:${video_id}</id>
    <yt:videoId>${video_id}</yt:videoId>
    <yt:channelId>${channel.id}</yt:channelId>
    <title>${video.title}</title>
    <link rel="alternate" href="${video_url}"/>
    <author><name>${channel.title}</name></author>
    <published>${video.published_at.isoformat()}</published>
    <updated>${video.published_at.isoformat()}</updated>
    <media:group>
      <media:title>${video.title}</media:title>
      <media:content url="${video_url}" type="application/x-shockwave-flash" width="640" height="390"/>
      <media:thumbnail url="${origin}${video.thumbnail_path}" width="1200" height="675"/>
      <media:description>${video.description}</media:description>
    </media:group>
  </entry>
  % endfor
</feed>
