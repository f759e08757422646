def summarize_error(response):
    """Return the status, code and field names of an error response."""
    body = response.json()
    return response.status_code, body["code"], list(body.get("fields", {}))
