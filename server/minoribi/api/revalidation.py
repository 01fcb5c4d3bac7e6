from hashlib import blake2b

from fastapi import Request, Response


def build_revalidated_response(request: Request, json_body: str) -> Response:
    """Answer with `json_body`, or with 304 if If-None-Match shows that the client has it."""
    content = json_body.encode()
    opaque_tag = f'"{blake2b(content, digest_size=12).hexdigest()}"'
    # The validator is weak because it stands for the gzipped and the plain body alike.
    headers = {"ETag": f"W/{opaque_tag}", "Cache-Control": "private, no-cache"}
    if opaque_tag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    return Response(content, media_type="application/json", headers=headers)
