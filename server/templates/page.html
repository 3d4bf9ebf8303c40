<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · FirstPick</title>
    <style>
      :root { color-scheme: dark; }
      body { margin: 0; background: #0b0e1e; color: #b8c5d9; font: 16px/1.6 system-ui, sans-serif; }
      header { background: linear-gradient(#1a2744, #0b0e1e); }
      header p, main, footer { box-sizing: border-box; max-width: 680px; margin: 0 auto; padding: 20px; }
      header p { color: #fff; font-size: 22px; font-weight: 700; }
      header span, a { color: #a99bff; }
      h1 { margin-top: 0; color: #fff; font-size: 28px; line-height: 1.2; }
      h2 { margin: 32px 0 8px; color: #4fd1c5; font-size: 18px; }
      strong, label { color: #fff; }
      label { display: block; margin-bottom: 6px; font-weight: 600; }
      input, button { box-sizing: border-box; width: 100%; min-height: 54px; font: inherit; color: #fff; }
      input { padding: 0 16px; border: 1px solid #8b9bb5; border-radius: 10px; background: #121b33; }
      button { margin-top: 16px; border: 0; border-radius: 14px; background: #6c5ce7; font-weight: 700; }
      [role="alert"] { color: #f87171; white-space: pre-line; }
      footer { display: flex; flex-wrap: wrap; gap: 0 20px; font-size: 14px; line-height: 44px; }
    </style>
  </head>
  <body>
    <header><p>First<span>Pick</span></p></header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <a href="/legal/terms">Terms</a>
      <a href="/legal/privacy">Privacy</a>
      <a href="/legal/community-rules">Community rules</a>
      <a href="/legal/delete-account">Delete your account</a>
    </footer>
  </body>
</html>
