{% extends "page.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<h1>Privacy policy</h1>
<p>We collect what it takes to run FirstPick. We don't sell your data, show ads or track you across other apps.</p>

<h2>What we collect</h2>
<ul>
  <li><strong>Your account:</strong> your email, or the identifier that Apple gives us.</li>
  <li><strong>Your profile:</strong> name, gamer tag, graduation year, state, GPA, games, stats and clips. For recruiters: name, title and school.</li>
  <li><strong>What you do:</strong> matches, scores, messages, reports, blocks, follows, saved players and searches, and which profiles a recruiter opens.</li>
  <li><strong>Your phone:</strong> a notification token, if you allow notifications. Your IP address is used to limit abuse.</li>
  <li><strong>Crashes:</strong> the error and your user id go to Bugsnag, never your messages.</li>
</ul>
<p>We ask players for their birth month and year to check their age, and don't keep the answer. Nobody under 13 can join. We remove the location and all other hidden details from every clip you upload.</p>

<h2>Who sees it</h2>
<ul>
  <li>Your email is never on your profile. Only FirstPick organizers can see it.</li>
  <li>A public profile is visible to signed-in users. A recruiters-only profile is visible to verified recruiters and organizers.</li>
  <li>Brackets show your gamer tag, seed and results to all signed-in users.</li>
  <li>Recruiters who can see your profile can save it, add private notes and export it for their own recruiting.</li>
  <li>A school's verified recruiters can see that you follow it.</li>
  <li>Organizers read a conversation only when a message in it is reported, and then only that message and the ones around it.</li>
</ul>

<h2>Your choices</h2>
<p>In Settings you can change who sees your profile, turn notifications off, export your data and delete your account. You can also <a href="/legal/delete-account">delete it here</a>.</p>

<h2>After you delete your account</h2>
<p>Your profile disappears at once. We erase it, with your clips and saved records, within 30 days. Messages you sent and matches you played stay, and show "Deleted user". If a message of yours was reported, the report keeps it with your name and the messages around it, to protect other users. What other people wrote about you stays too.</p>

<h2>Parents and guardians</h2>
<p>To ask about your child's account, or to tell us about a user under 13, write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
{% endblock %}
