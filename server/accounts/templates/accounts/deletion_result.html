{% extends "accounts/page.html" %}

{% block title %}Account deleted{% endblock %}

{% block content %}
<section class="card result">
  <svg width="64" height="64" viewBox="0 0 24 24" fill="none" aria-hidden="true">
    <path d="m4 13 5 5L20 7" stroke="currentColor" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>
  <h1>Your account is deleted</h1>
  <p>Your data is gone from Stayline. A device that is still signed in removes its copy when it next connects.</p>
</section>
{% endblock %}
