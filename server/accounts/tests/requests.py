from accounts.tests.factories import PASSWORD, create_bearer_client

NEW_PASSWORD = "olive-courtyard-9"


def post_json(client, path, body, **request_options):
    return client.post(path, body, content_type="application/json", **request_options)


def post_login(client, email="ana@example.com", password=PASSWORD, **request_options):
    return post_json(
        client, "/auth/login", {"email": email, "password": password}, **request_options
    )


def post_refresh(client, refresh_token):
    return post_json(client, "/auth/refresh", {"refreshToken": refresh_token})


def get_pull_status(access_token):
    return create_bearer_client(access_token).get("/sync").status_code
