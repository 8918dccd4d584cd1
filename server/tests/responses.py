def get_error(response):
    return response.status_code, response.json()["code"]
