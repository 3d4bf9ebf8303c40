{% extends "page.html" %}
{% block title %}Community rules{% endblock %}
{% block content %}
<h1>Community rules</h1>
<p>Most players here are under 18. We have no tolerance for abuse, and we remove content and suspend accounts that break these rules.</p>

<h2>Be respectful</h2>
<p>No harassment, threats, hate or bullying. No sexual content or conversation of any kind.</p>

<h2>Be honest</h2>
<p>Use your real ranks, stats and GPA, and post your own clips. Don't pretend to be someone else.</p>

<h2>Play fair</h2>
<p>No cheats, shared accounts or fixed matches. Report the real score.</p>

<h2>Stay private</h2>
<p>Keep phone numbers, emails, addresses and chat invitations off your profile and clips. Don't share anyone else's.</p>

<h2>For recruiters</h2>
<p>Talk about recruiting and nothing else. Never ask a player for money, photos, secrecy or a private meeting. Involve a parent or guardian before any visit or offer.</p>

<h2>If something feels wrong</h2>
<p>Block the person, report them from the menu on their profile or message, and tell an adult you trust. We never tell them who reported. You can also write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>. If someone is in danger, call 911.</p>
{% endblock %}
