{% extends "accounts/page.html" %}

{% block title %}Delete your account{% endblock %}

{% block content %}
<div class="group">
  <h1>Delete your account</h1>
  <p>You can also do this in the app, under Settings.</p>
</div>

<form class="card" method="post">
  {% if error and not error.fields %}<p class="form-error" role="alert">{{ error.message }}</p>{% endif %}

  <div class="group">
    <label for="email">Email</label>
    <input id="email" class="text-input" name="email" type="email" value="{{ form.email }}" autocomplete="username" required
      {% if error.fields.email %}aria-invalid="true" aria-describedby="email-error"{% endif %}>
    {% if error.fields.email %}<p id="email-error" class="field-error" role="alert">{{ error.fields.email }}</p>{% endif %}
  </div>

  <div class="group">
    <label for="password">Password</label>
    <input id="password" class="text-input" name="password" type="password" autocomplete="current-password" required
      {% if error.fields.password %}aria-invalid="true" aria-describedby="password-error"{% endif %}>
    {% if error.fields.password %}<p id="password-error" class="field-error" role="alert">{{ error.fields.password }}</p>{% endif %}
    <p class="note">Forgotten it? Tap “Forgot password?” in the app first.</p>
  </div>

  <div>
    <label class="checkbox">
      <input name="confirmation" type="checkbox" required>
      I understand that this can’t be undone
    </label>
    {% if error.fields.confirmation %}<p class="field-error" role="alert">{{ error.fields.confirmation }}</p>{% endif %}
  </div>

  <button>Delete account and data</button>
</form>

<section class="card note">
  <div class="group">
    <h2>What is deleted straight away</h2>
    <ul>
      <li>Your email address, password, settings and logo</li>
      <li>Your units, reservations, guest details and payments</li>
      <li>Your connected and published calendars</li>
    </ul>
    <p>To keep your records, use Export in the app before you delete.</p>
  </div>
  <div class="group">
    <h2>What is kept</h2>
    <p>
      A random account number, for one year, so that your other devices remove their copies when they next connect.
      Server backups hold your data until they expire.
    </p>
  </div>
</section>
{% endblock %}
