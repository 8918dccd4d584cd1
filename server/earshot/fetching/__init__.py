"""Every request to a user-supplied URL: address checks, deadline and size limit."""
