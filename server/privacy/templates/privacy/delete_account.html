{% extends "page.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
{% if step == "done" %}
<h1>Your account is deleted</h1>
<p>Nobody can see your profile any more. We erase it, with your clips and saved records, within 30 days.</p>
{% elif step == "no_profile" %}
<h1>There was no profile for this email</h1>
<p>We hold nothing about {{ form.email }}. If you used another address, <a href="">start again</a> with that one.</p>
{% elif step == "code" %}
<h1>Check your email</h1>
<p>We sent a 6-digit code to <strong>{{ form.email }}</strong>. Entering it here deletes your account. This can't be undone.</p>
<form method="post">
  {% csrf_token %}
  <input type="hidden" name="email" value="{{ form.email }}">
  <label for="code">Code</label>
  <input id="code" name="code" value="{{ form.code }}" inputmode="numeric" autocomplete="one-time-code" required>
  {% if refusal %}<p role="alert">{{ refusal.message }}</p>{% endif %}
  <button>Delete my account</button>
</form>
<p><a href="">Get a new code</a></p>
{% else %}
<h1>Delete your FirstPick account</h1>
<p>Your profile disappears at once. We erase it, with your clips and saved records, within 30 days. Messages you sent and matches you played stay, and show "Deleted user".</p>
<form method="post">
  {% csrf_token %}
  <label for="email">The email you sign in with</label>
  <input id="email" name="email" type="email" value="{{ form.email }}" autocomplete="email" required>
  {% if refusal %}<p role="alert">{{ refusal.message }}</p>{% endif %}
  <button>Email me a code</button>
</form>
<p>You can also do this in the app, under Settings. If you can't open your email, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
{% endif %}
{% endblock %}
