<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <link rel="icon" href="data:,">
    <title>{% block title %}{% endblock %} · Stayline</title>
    {# Inlined, so that the server needs no static file hosting. #}
    <style>{% include "accounts/page.css" %}</style>
  </head>
  <body>
    <header>
      <div class="brand">
        <svg width="32" height="32" viewBox="0 0 64 64" fill="#15803d" aria-hidden="true">
          <rect width="64" height="64" rx="15" fill="white"/>
          <polygon points="25,15 52,15 48,24 21,24"/>
          <polygon points="16,27.5 52,27.5 48,36.5 12,36.5" opacity=".65"/>
          <polygon points="16,40 43,40 39,49 12,49"/>
        </svg>
        Stayline
      </div>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
