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
        <svg width="28" height="28" viewBox="0 0 28 28" fill="currentColor" aria-hidden="true">
          <rect x="1" y="3" width="16" height="6" rx="3"/>
          <rect x="9" y="11" width="18" height="6" rx="3" opacity=".7"/>
          <rect x="4" y="19" width="15" height="6" rx="3"/>
        </svg>
        Stayline
      </div>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
