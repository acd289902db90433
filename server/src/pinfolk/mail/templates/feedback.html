{% extends "layout.html" %} {% block content %}
<p>Feedback from @{{ username }}:</p>
<p style="white-space: pre-wrap">{{ text }}</p>
<p>Reference: {{ feedback_id }}</p>
{% endblock %}
