{% extends "layout.html" %} {% block content %}
<p>Welcome! Enter this code in the app to confirm your email:</p>
<p style="font-size: 32px; font-weight: 700; letter-spacing: 6px">{{ code }}</p>
<p>It works for {{ lifetime_minutes }} minutes.</p>
<p>If you didn't sign up for Pinfolk, ignore this email and don't share the code.</p>
{% endblock %}
