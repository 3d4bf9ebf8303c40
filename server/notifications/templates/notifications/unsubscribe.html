{% extends "page.html" %}
{% block title %}Email settings{% endblock %}
{% block content %}
{% if state == "confirm" %}
<h1>Stop emails about unread messages?</h1>
<p>You'll still get your messages in the app.</p>
<form method="post"><button>Unsubscribe</button></form>
{% elif state == "done" %}
<h1>You're unsubscribed</h1>
<p>We won't email you about unread messages. You can turn these emails back on in Settings.</p>
{% else %}
<h1>This link doesn't work</h1>
<p>Open the whole link from the email, or turn emails off in the app under Settings.</p>
{% endif %}
{% endblock %}
