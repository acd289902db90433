{% extends "layout.html" %} {% block content %}
<p>Enter this code in the app to choose a new password:</p>
<p style="font-size: 32px; font-weight: 700; letter-spacing: 6px">{{ code }}</p>
<p>It works for {{ lifetime_minutes }} minutes.</p>
<p>If you didn't ask for it, ignore this email: your password stays the same.</p>
{% endblock %}
