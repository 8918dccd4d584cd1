"""The searchable catalog of sites, section feeds and podcasts."""
