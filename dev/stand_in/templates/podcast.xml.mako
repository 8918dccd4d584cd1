<?xml version="1.0" encoding="UTF-8"?>
<%!
from email.utils import format_datetime

from stand_in.podcasts.episode_audio import get_audio_size
from stand_in.podcasts.transcripts import MEDIA_TYPES
%>\
<rss version="2.0"
  xmlns:content="http://purl.org/rss/1.0/modules/content/"
  xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"
  xmlns:podcast="https://podcastindex.org/namespace/1.0"
  xmlns:psc="http://podlove.org/simple-chapters">
  <channel>
    <title>${show.title}</title>
    <link>${show_url}/feed</link>
    <description>${show.description}</description>
    <language>en</language>
    <itunes:author>${show.author}</itunes:author>
    <itunes:category text="${show.category}"/>
    <itunes:explicit>false</itunes:explicit>
    <itunes:image href="${show_url}/artwork.png"/>
    % for slug, episode in show.episodes.items():
    <item>
      <title>${episode.title}</title>
      <guid isPermaLink="false">${slug}</guid>
      <pubDate>${format_datetime(episode.published_at)}</pubDate>
      <description>${episode.summary}</description>
      <content:encoded><![CDATA[<p>${episode.summary}</p>${episode.notes_html | n}]]></content:encoded>
      <enclosure url="${show_url}/episodes/${slug}.wav" length="${get_audio_size(episode)}" type="audio/wav"/>
      <itunes:duration>${episode.duration}</itunes:duration>
      <podcast:transcript url="${show_url}/episodes/${slug}/transcript" type="${MEDIA_TYPES[show.transcript_format]}"/>
      % if episode.chapters and show.chapter_format == "podlove":
      <psc:chapters version="1.2">
        % for chapter in episode.chapters:
        <psc:chapter start="${chapter.start}" title="${chapter.title}"/>
        % endfor
      </psc:chapters>
      % elif episode.chapters and show.chapter_format == "json":
      <podcast:chapters url="${show_url}/episodes/${slug}/chapters.json" type="application/json+chapters"/>
      % endif
    </item>
    % endfor
  </channel>
</rss>
