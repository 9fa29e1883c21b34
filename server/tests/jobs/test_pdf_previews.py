from io import BytesIO

import pytest
from PIL import Image

from tests.support.api import upload_file
from tests.support.files import build_pdf, encode_image, read_fixture
from tyresetu.jobs import pdf_previews
from tyresetu.jobs.pdf_previews import render_pdf_previews
from tyresetu.jobs.pdf_rendering import render_first_page


@pytest.fixture
def submit_invoice(create_client, sales, team, clock):
    async def create_sale(content):
        url = await upload_file(create_client(team.dealer), content)
        await sales.create_pending_sale(invoiceFileUrl=url)
        clock.advance(seconds=1)
        return url

    return create_sale


@pytest.fixture
def list_variants(create_client, team):
    """Return the variants of an invoice that its reviewer can download."""

    async def list_available_variants(url):
        return [
            variant
            for variant in ["original", "preview", "thumbnail"]
            if (await create_client(team.leader).get(url, params={"variant": variant})).is_success
        ]

    return list_available_variants


async def test_reviewer_gets_a_preview_and_thumbnail(submit_invoice, list_variants, run_job):
    url = await submit_invoice(build_pdf())

    await run_job(render_pdf_previews)

    assert await list_variants(url) == ["original", "preview", "thumbnail"]


@pytest.mark.parametrize("file_name", ["signed.pdf", "encrypted_with_owner_password.pdf"])
async def test_protected_pdf_that_opens_without_a_password_shows_its_text(
    submit_invoice, create_client, team, run_job, file_name
):
    url = await submit_invoice(read_fixture(file_name))

    await run_job(render_pdf_previews)

    response = await create_client(team.leader).get(url, params={"variant": "preview"})
    assert Image.open(BytesIO(response.content)).convert("L").getextrema() == (0, 255)


@pytest.mark.parametrize(
    "content",
    [b"%PDF-1.7 truncated", read_fixture("encrypted_with_user_password.pdf")],
    ids=["truncated", "encrypted"],
)
async def test_unreadable_pdf_is_skipped(submit_invoice, list_variants, run_job, content):
    unreadable_url = await submit_invoice(content)
    later_url = await submit_invoice(build_pdf())

    await run_job(render_pdf_previews)

    assert await list_variants(unreadable_url) == ["original"]
    assert "preview" in await list_variants(later_url)


async def test_timed_out_pdf_is_not_retried(submit_invoice, list_variants, run_job, monkeypatch):
    url = await submit_invoice(build_pdf())
    monkeypatch.setattr(pdf_previews, "RENDER_TIMEOUT_SECONDS", 0)
    await run_job(render_pdf_previews)
    monkeypatch.undo()

    await run_job(render_pdf_previews)

    assert await list_variants(url) == ["original"]


def test_preview_shows_the_first_page():
    first_page, second_page = (Image.new("RGB", (210, 297), color) for color in ("red", "blue"))
    content = encode_image(first_page, "PDF", save_all=True, append_images=[second_page])

    preview = render_first_page(content)

    assert Image.open(BytesIO(preview)).getpixel((500, 500)) == pytest.approx((255, 0, 0), abs=5)


@pytest.mark.parametrize("dots_per_inch", [0.1, 72, 2000])
def test_preview_size_does_not_depend_on_the_page_size(dots_per_inch):
    content = encode_image(Image.new("RGB", (200, 100)), "PDF", resolution=dots_per_inch)

    preview = render_first_page(content)

    assert Image.open(BytesIO(preview)).size == pytest.approx((1600, 800), abs=1)
