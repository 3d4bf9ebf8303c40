{% extends "page.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<h1>Terms of use</h1>
<p>FirstPick helps high-school gamers and college esports programs find each other. By making an account you agree to these terms and to the <a href="/legal/community-rules">community rules</a>.</p>

<h2>Who can join</h2>
<p>Players must be 13 or older. If you're under 18, read these terms with a parent or guardian and get their permission. Recruiters must be adults who recruit for the school that they name. One person has one account.</p>

<h2>What you post</h2>
<p>Your profile, clips and messages stay yours. You let us store them and show them to the people that your settings allow. Post only what is true and what you have the right to share.</p>

<h2>Tournaments and rankings</h2>
<p>Each tournament has its own rules, and organizers decide results and disputes. The Varsity Score and the national rank reflect play on FirstPick. They have no cash value.</p>

<h2>Recruiting</h2>
<p>We check that a recruiter works for their school before they can message anyone. Schools describe their own programs and scholarships. We don't promise admission, a roster spot or money, and marking a commitment in the app isn't a contract. Confirm any offer with the school's admissions office.</p>

<h2>Suspension and leaving</h2>
<p>We may remove content or suspend an account that breaks these terms. We tell you why, and you can appeal by email. You can <a href="/legal/delete-account">delete your account</a> at any time.</p>

<h2>The service</h2>
<p>FirstPick is provided as it is, and may sometimes be unavailable. Game names belong to their publishers, who don't sponsor FirstPick. Nothing here takes away a right that the law gives you.</p>

<h2>Contact</h2>
<p><a href="mailto:{{ support_email }}">{{ support_email }}</a></p>
{% endblock %}
